export { PasswordScreen as default } from '@/components/accounts/password-screen';
