import { accounts } from './en/accounts';
import { album } from './en/album';
import { alerts } from './en/alerts';
import { billing } from './en/billing';
import { chats } from './en/chats';
import { common } from './en/common';
import { demo } from './en/demo';
import { failures } from './en/failures';
import { lists } from './en/lists';
import { market } from './en/market';
import { matches } from './en/matches';
import { myData } from './en/my-data';
import { offers } from './en/offers';
import { packets } from './en/packets';
import { photos } from './en/photos';
import { planner } from './en/planner';
import { safety } from './en/safety';
import { scan } from './en/scan';
import { stats } from './en/stats';
import { virtualAlbum } from './en/virtual-album';

export const en = {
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
