import { closingAtHorn, describeOtherWay, otherWay, tallyOf } from '../src';
import { slots } from './sample';
import { Phone, send, start } from './sampleGame';

test('a period’s end that is taken the other way twice is as it was', () => {
  const phone = new Phone()
    .open()
    .play(
      [0, start],
      [1190, send('F2')],
      [1290, send('F3')],
      [1350, (replay, now) => closingAtHorn(replay, 'end', now)],
    );
  const seen = () => {
    const game = phone.game(9999);
    const { label } = describeOtherWay(game.replay, game.replay.end);
    return { label, hasPlayed: tallyOf(game)[slots.F3C].iceMs > 0 };
  };
  const flip = (replay) => otherWay(replay, replay.end);
  const fitted = { label: 'The horn went at the phone’s 0:00', hasPlayed: true };
  expect(seen()).toEqual(fitted);
  phone.play([1400, flip]);
  expect(seen()).toEqual({ label: 'Play went on past the phone’s 0:00', hasPlayed: false });
  phone.play([1410, flip]);
  expect(seen()).toEqual(fitted);
});
