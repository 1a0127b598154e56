import { accounts } from './es/accounts';
import { album } from './es/album';
import { alerts } from './es/alerts';
import { billing } from './es/billing';
import { chats } from './es/chats';
import { common } from './es/common';
import { demo } from './es/demo';
import { failures } from './es/failures';
import { lists } from './es/lists';
import { market } from './es/market';
import { matches } from './es/matches';
import { myData } from './es/my-data';
import { offers } from './es/offers';
import { packets } from './es/packets';
import { photos } from './es/photos';
import { planner } from './es/planner';
import { safety } from './es/safety';
import { scan } from './es/scan';
import { stats } from './es/stats';
import { virtualAlbum } from './es/virtual-album';

export const es = {
  accounts,
  album,
  alerts,
  billing,
  chats,
  common,
  demo,
  failures,
  lists,
  market,
  matches,
  myData,
  offers,
  packets,
  photos,
  planner,
  safety,
  scan,
  stats,
  virtualAlbum,
};
