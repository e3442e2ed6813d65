import { calendar } from './calendar';
import { common } from './common';
import { drafts } from './drafts';
import { files } from './files';
import { notifications } from './notifications';
import { parties } from './parties';
import { profile } from './profile';
import { sessions } from './sessions';
import { settings } from './settings';
import { sync } from './sync';

export const tr = {
  calendar,
  common,
  drafts,
  files,
  notifications,
  parties,
  profile,
  sessions,
  settings,
  sync,
};
