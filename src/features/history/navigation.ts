import {router} from 'expo-router';

export function openFastStory(fastId: string): void {
  router.push({pathname: '/history/[fastId]', params: {fastId}});
}
