/** `site` is our domain, such as weather.example.com. The code stands between `intro` and `validity`. */
export const signInMail = {
  subject: 'Your sign-in code',
  intro: (site: string) => `Enter this code to sign in to ${site}:`,
  validity: 'It works once, for 10 minutes. Never share it with anyone.',
  notYou: 'If you did not ask for a code, you can ignore this email.',
};
export type SignInMailPhrases = typeof signInMail;
