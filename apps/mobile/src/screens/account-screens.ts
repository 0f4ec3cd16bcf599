// Loaded together, because the web bundler would move the sign-in form that they share into the first load.
export { default as DeleteAccount } from './delete-account-screen';
export { default as Passkeys } from './passkeys-screen';
export { default as SignIn } from './sign-in-screen';
