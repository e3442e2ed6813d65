import { calendar } from './calendar';
import { common } from './common';
import { contacts } from './contacts';
import { dictation } from './dictation';
import { documents } from './documents';
import { drafts } from './drafts';
import { fees } from './fees';
import { files } from './files';
import { formImport } from './formImport';
import { lock } from './lock';
import { notifications } from './notifications';
import { parties } from './parties';
import { profile } from './profile';
import { records } from './records';
import { sessions } from './sessions';
import { settings } from './settings';
import { subscription } from './subscription';
import { suggestions } from './suggestions';
import { sync } from './sync';

export const tr = {
  calendar,
  common,
  contacts,
  dictation,
  documents,
  drafts,
  fees,
  files,
  formImport,
  lock,
  notifications,
  parties,
  profile,
  records,
  sessions,
  settings,
  subscription,
  suggestions,
  sync,
};
