import { common } from './common';
import { files } from './files';
import { parties } from './parties';
import { profile } from './profile';
import { sessions } from './sessions';

export const tr = {
  common,
  files,
  parties,
  profile,
  sessions,
};
