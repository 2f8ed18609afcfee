export {DataSettingsScreen as default} from '@/features/settings/DataSettingsScreen';
