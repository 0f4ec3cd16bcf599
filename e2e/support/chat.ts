/** Types a question into the open Chat screen, and gives its reply. */
export async function ask(page, question) {
  await page.getByRole('textbox').fill(question);
  await page.keyboard.press('Enter');
  const exchange = page.getByTestId('question').filter({ hasText: question }).last().locator('..');
  const reply = exchange.getByTestId('reply');
  await reply.waitFor();
  return reply;
}
