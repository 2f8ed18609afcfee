export {SignUpScreen as default} from '@/features/account/auth/SignUpScreen';
