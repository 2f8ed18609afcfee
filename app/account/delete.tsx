export {DeleteAccountScreen as default} from '@/features/account/settings/DeleteAccountScreen';
