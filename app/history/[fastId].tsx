export {FastStoryScreen as default} from '@/features/history/story/FastStoryScreen';
