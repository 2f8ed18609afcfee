export {QrCodeScreen as default} from '@/features/groups/invite/QrCodeScreen';
