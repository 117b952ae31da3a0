import type { Question } from '../hooks/useFeedback';

export const DELETE_SESSION: Question = {
  title: 'Delete this session?',
  message: 'It goes from your logbook on every device, and cannot be brought back.',
  yes: 'Delete',
  destructive: true,
};

export const DELETE_ACCOUNT: Question = {
  title: 'Delete all your data?',
  message:
    'Your account, sessions and workouts are erased from the server at once, and every device is signed out. This cannot be undone.',
  yes: 'Delete',
  destructive: true,
};
