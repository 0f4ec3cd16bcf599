/** Types a question into the open Chat screen, and gives its reply. */
export async function ask(page, question) {
  const earlier = await page.getByTestId('reply').count();
  await page.getByRole('textbox').fill(question);
  await page.keyboard.press('Enter');
  const reply = page.getByTestId('reply').nth(earlier);
  await reply.waitFor();
  return reply;
}
