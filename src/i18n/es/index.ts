import { problems, rules, terms } from '../../domain/wording/es';
import { attendance } from './attendance';
import { auth } from './auth';
import { common } from './common';
import { corrections } from './corrections';
import { customers } from './customers';
import { device } from './device';
import { exportTexts } from './exports';
import { flags } from './flags';
import { guidance } from './guidance';
import { handover } from './handover';
import { home } from './home';
import { imports } from './imports';
import { insights } from './insights';
import { labels } from './labels';
import { language } from './language';
import { map } from './map';
import { members } from './members';
import { plan } from './plan';
import { products } from './products';
import { report } from './report';
import { settings } from './settings';
import { sync } from './sync';
import { team } from './team';
import { targets } from './targets';
import { visit } from './visit';

export const es = {
  attendance,
  auth,
  common,
  corrections,
  customers,
  device,
  exports: exportTexts,
  flags,
  guidance,
  handover,
  home,
  imports,
  insights,
  labels,
  language,
  map,
  members,
  plan,
  problems,
  products,
  report,
  rules,
  settings,
  sync,
  team,
  targets,
  terms,
  visit,
};
