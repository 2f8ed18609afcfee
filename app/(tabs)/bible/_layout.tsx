export {StackLayout as default} from '@/shell/StackLayout';

export const unstable_settings = {anchor: 'index'};
