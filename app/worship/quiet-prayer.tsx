export {QuietPrayerScreen as default} from '@/features/worship/quiet-prayer/QuietPrayerScreen';
