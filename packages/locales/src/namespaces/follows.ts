import { defineNamespace } from '../define-namespace';

export const follows = defineNamespace({
  en: {
    follow: 'Follow',
    following: 'Following',
    followName: 'Follow {{name}}',
    followingName: 'Following {{name}}',
    unfollowHint: 'Stops following',
  },
  es: {
    follow: 'Seguir',
    following: 'Siguiendo',
    followName: 'Seguir a {{name}}',
    followingName: 'Siguiendo a {{name}}',
    unfollowHint: 'Deja de seguir',
  },
});
