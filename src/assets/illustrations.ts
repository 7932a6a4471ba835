import type {ImageSourcePropType} from 'react-native';
import bar from './images/bar-1.jpg';
import city from './images/city-2.jpg';
import coast from './images/coast-1.jpg';
import festival from './images/festival-1.jpg';
import warmParty from './images/party-1.jpg';
import violetParty from './images/party-2.jpg';
import beardPortrait from './images/portrait-01.jpg';
import bobPortrait from './images/portrait-02.jpg';
import blondePortrait from './images/portrait-07.jpg';
import capPortrait from './images/portrait-13.jpg';
import bunPortrait from './images/portrait-20.jpg';
import shadesPortrait from './images/portrait-31.jpg';
import rings from './images/rings-2.jpg';
import rope from './images/rope-1.jpg';

// Vite types these imports as strings, which react-native-web's Image accepts.
const toSources = (...images: unknown[]) => images as ImageSourcePropType[];

/** Three pictures for each kind of empty state. */
export const illustrations = {
  people: toSources(blondePortrait, capPortrait, bunPortrait),
  chats: toSources(shadesPortrait, bobPortrait, beardPortrait),
  events: toSources(rope, violetParty, festival),
  clubs: toSources(rings, warmParty, bar),
  places: toSources(bar, city, coast),
};

export const welcomeMosaic = [
  toSources(rope, warmParty, capPortrait, city, bobPortrait),
  toSources(rings, beardPortrait, festival, bunPortrait, coast),
  toSources(shadesPortrait, violetParty, blondePortrait, bar, capPortrait),
  toSources(city, bobPortrait, rope, rings, warmParty),
];
