// The words of hockey lists, in English and French, as `looseSpelling` gives them.
import { looseSpelling } from '../names';
import type { Heading, ListedPlayer, ListedPosition } from './listed';

/** Finds the meaning of a word, given each meaning's words. */
export function lookUp<Meaning extends string>(words: Record<Meaning, string>) {
  const entries = Object.entries(words) as [Meaning, string][];
  const meanings = new Map(
    entries.flatMap(([meaning, list]) => list.split(/\s+/).map((word) => [word, meaning])),
  );
  return (word: string): Meaning | undefined =>
    meanings.get(/[^a-z]/i.test(word) ? looseSpelling(word) : word.toLowerCase());
}

export const positionOfWord = lookUp<ListedPosition>({
  C: 'c ctr center centre centerman centreman',
  LW: 'lw ag',
  RW: 'rw ad',
  D: `d ld rd lhd rhd dg dd df def dman defence defense defenceman defenseman defencewoman
    defensewoman defender defenseur defenseure defenseuse arriere`,
  G: 'g gk gt goalie goaltender goalkeeper goaler keeper netminder tendy gardien gardienne',
  F: 'f fw fwd forward w wing winger offence offense av avant att attaquant attaquante ailier ailiere',
});

export const sideOfWord = lookUp<NonNullable<ListedPlayer['shoots']>>({
  L: 'l lh left lefty lefthanded gauche gaucher gauchere',
  R: 'r rh right righty righthanded droite droit droitier droitiere',
});

const PHRASES: [RegExp, string][] = [
  [/\b(?:l(?:eft|\.)?[ -]{0,2}wing(?:er)?s?|aili[eè]re?s? gauches?)\b/gi, ' LW '],
  [/\b(?:r(?:ight|\.)?[ -]{0,2}wing(?:er)?s?|aili[eè]re?s? droite?s?)\b/gi, ' RW '],
  [/\b(?:(?:left|right)[ -]{0,2}d(?:efen[a-z]+)?|d[eé]fenseur (?:gauche|droit))\b/gi, ' D '],
  [/\b(?:gardien(?:ne)?s? de buts?|goal (?:tender|keeper)s?|in (?:goal|net)s?)\b/gi, ' G '],
  [/\b(?:assistant|alternate|asst\.?) captain\b/gi, ' captain '],
];

/** Writes positions of several words as their letters. */
export const withShortPositions = (text: string): string =>
  PHRASES.reduce((short, [phrase, letters]) => short.replace(phrase, letters), text);

/** The first of a player's positions, though "Forward (LW)" is a left wing. */
export const mainPosition = ([first, second]: ListedPosition[]): ListedPosition | undefined =>
  first === 'F' && second && second !== 'D' && second !== 'G' ? second : first;

export const kindOfWord = lookUp({
  /** Stands beside a number, a position or a side, and says nothing itself. */
  label: `shoots shot shoot catches lance tir hand handed pos position plays playing backup starter
    starting captain capitaine`,
  staff: `coach coaches coaching manager managers trainer trainers assistant asst staff treasurer
    volunteer entraineur entraineurs entraineure gerant gerante soigneur personnel`,
  family: `mom mum dad mother father parent parents guardian guardians contact contacts emergency
    mere pere maman papa tuteur`,
  /** Says what the number beside it counts. */
  measure: `age aged born dob birthday birthdate grade yr yrs year years ans lb lbs kg cm ht wt gp
    games goals goal assists pts points pim pm size phone cell tel email`,
  street: `street avenue ave road rd drive blvd boulevard crescent cres apt rue chemin`,
  /** Part of a title or a sentence, and of nobody's name. */
  prose: `hi hello hey dear thanks thank thx cheers regards sincerely please welcome congrats luck
    morning evening lets here heres this that these is are was be our your we it for with and from of at
    in on if not all everyone everybody folks guys kids player players name team teams roster rosters lineup
    list line lines pair hockey club league season game practice tournament schedule division rink
    arena ice time date total totals bench empty stats statistics updated exported generated
    printed report source sheet sent copyright tbd tba none unknown vs tonight today tomorrow
    monday tuesday wednesday thursday saturday sept oct nov dec feb peewee bantam atom novice
    squirt mite mites varsity aa aaa bonjour salut merci voici notre nos tous pour equipe saison
    alignement liste match joueurs`,
});

const groupOfWord = lookUp<Heading>({
  C: 'centers centres centermen',
  LW: 'lws',
  RW: 'rws',
  D: 'dmen defencemen defensemen defenders defenseurs defenseures defenseuses arrieres',
  G: 'goal goalies goaltenders goaltending goalkeepers goalers keepers netminders gardiens gardiennes',
  F: 'fwds forwards wings wingers attack attaque avants attaquants attaquantes ailiers',
  players: `players skaters joueurs joueuses patineurs callups affiliates affiliated spares subs
    alternates reserves aps others`,
  staff: `coaches staff managers management trainers officials volunteers entraineurs personnel
    parents guardians contacts`,
});

const HEADING_FILLER = /^(?:our|the|and|team|bench|coaching|stats|pairs?|lines?|les|nos)$/i;
const LONGEST_HEADING = 40;

/** Reads "GOALIES", "*Our defence:*" and "Forwards (9)". */
export function headingOf(text: string): Heading | undefined {
  if (text.length > LONGEST_HEADING || text.includes('#')) return undefined;
  const words = withShortPositions(text).match(/[\p{L}-]+/gu) ?? [];
  const word = words.filter((each) => !HEADING_FILLER.test(each)).join('');
  return groupOfWord(word) ?? positionOfWord(word);
}
