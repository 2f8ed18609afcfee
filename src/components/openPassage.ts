import {router} from 'expo-router';

/** Opens the reader at an OSIS `reference`, above the current screen so that Back returns to it. */
export function openPassage(reference: string): void {
  router.push({pathname: '/passage/[reference]', params: {reference}});
}
