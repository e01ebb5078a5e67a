export { VerifyScreen as default } from '@/components/accounts/verify-screen';
