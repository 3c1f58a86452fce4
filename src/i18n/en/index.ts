import { auth } from './auth';
import { chats } from './chats';
import { clubs } from './clubs';
import { common } from './common';
import { friends } from './friends';
import { garage } from './garage';
import { legal } from './legal';
import { market } from './market';
import { moderation } from './moderation';
import { notifications } from './notifications';
import { photos } from './photos';
import { places } from './places';
import { profile } from './profile';
import { ridingRules } from './ridingRules';
import { settings } from './settings';
import { stories } from './stories';
import { tracks } from './tracks';
import { tripPlan } from './tripPlan';
import { trips } from './trips';

export const en = {
  auth,
  chats,
  clubs,
  common,
  friends,
  garage,
  legal,
  market,
  moderation,
  notifications,
  photos,
  places,
  profile,
  ridingRules,
  settings,
  stories,
  tracks,
  tripPlan,
  trips,
};
