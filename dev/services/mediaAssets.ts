import {Asset} from 'expo-asset';

const mediaModules = require.context('../../media', true, /\.(sqlite|m4a)$/);

/** Returns the file of media/ that the dev bundle holds for `remotePath`. */
export function getMediaAsset(remotePath: string): Asset {
  return Asset.fromModule(mediaModules<number>(`./${remotePath}`));
}
