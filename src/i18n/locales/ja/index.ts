import type { Translation } from '../../types';
import type { en } from '../en';
import { about } from './about';
import { announcements } from './announcements';
import { auth } from './auth';
import { clips } from './clips';
import { common } from './common';
import { deleteAccount } from './deleteAccount';
import { errors } from './errors';
import { exportScreen } from './export';
import { exportReadme } from './exportReadme';
import { failure } from './failure';
import { format } from './format';
import { legal } from './legal';
import { notifications } from './notifications';
import { permissions } from './permissions';
import { playback } from './playback';
import { record } from './record';
import { settings } from './settings';
import { shares } from './shares';
import { tabs } from './tabs';
import { uploads } from './uploads';
import { verify } from './verify';

export const ja: Translation<typeof en> = {
  about,
  announcements,
  auth,
  clips,
  common,
  deleteAccount,
  errors,
  export: exportScreen,
  exportReadme,
  failure,
  format,
  legal,
  notifications,
  permissions,
  playback,
  record,
  settings,
  shares,
  tabs,
  uploads,
  verify,
};
