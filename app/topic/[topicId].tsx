export {TopicScreen as default} from '@/features/bible/study/TopicScreen';
