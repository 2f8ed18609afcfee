export {CompletionScreen as default} from '@/features/fasting/completion/CompletionScreen';
