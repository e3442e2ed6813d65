import { common } from './common';
import { drafts } from './drafts';
import { files } from './files';
import { parties } from './parties';
import { profile } from './profile';
import { sessions } from './sessions';
import { sync } from './sync';

export const tr = {
  common,
  drafts,
  files,
  parties,
  profile,
  sessions,
  sync,
};
