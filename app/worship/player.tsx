export {PlayerScreen as default} from '@/features/worship/player/PlayerScreen';
