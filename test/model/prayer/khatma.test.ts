import {ayahId} from '../../../src/model/quran';
import {wordsIn} from '../../standins/script';
import {Prayer, follow, imam} from '../../support/prayer';

const moveOf = (script: ReturnType<typeof imam>, khatma?: string) =>
  follow(script, khatma).saved.khatma;
const to = (surah: number, ayah: number) => ({
  next: ayahId(surah, ayah),
  completed: false,
  jumpedTo: null,
});

describe('the khatma', () => {
  it('opens the prayer at its position', () => {
    expect(new Prayer('2:26').view).toMatchObject({
      page: 5,
      awaited: ayahId(2, 26),
    });
  });

  it('moves past the last ayah, across surahs', () => {
    expect(moveOf(imam().rakah('2:23-25'), '2:23')).toEqual(to(2, 26));
    expect(moveOf(imam().rakah('66:11-12').rakah('67:1-2'), '66:11')).toEqual(
      to(67, 3),
    );
    expect(moveOf(imam().rakah('2:1-5'), '1:1')).toEqual(to(2, 6));
  });

  it("doesn't pass an unfinished ayah", () => {
    const words = wordsIn('2:25');
    expect(
      moveOf(imam().recite('2:23-24').words(words[0], words[20]), '2:23'),
    ).toEqual(to(2, 25));
  });

  it("isn't moved by al-Fatiha, a brief slip, isha or witr", () => {
    expect(moveOf(imam().rakah(), '2:23')).toBeNull();
    const night = imam()
      .rakah('36:1-27')
      .salam()
      .rakah('2:23-24', '67:5')
      .salam()
      .rakah('112:1-4', '113:1-5', '114:1-6');
    expect(moveOf(night, '2:23')).toEqual(to(2, 25));
  });

  it('goes on from a run-up, and past a skipped ayah', () => {
    expect(moveOf(imam().rakah('67:1-5').rakah('67:7-9'), '67:3')).toEqual(
      to(67, 10),
    );
  });

  it("follows the session's longest passage after a missed night", () => {
    const night = imam()
      .rakah('93:1-11')
      .salam()
      .rakah('3:10-13')
      .rakah('3:14-17')
      .rakah('112:1-4');
    expect(moveOf(night, '2:23')).toEqual({
      ...to(3, 18),
      jumpedTo: ayahId(3, 10),
    });
  });

  it("follows a session's only passage, wherever that is", () => {
    expect(moveOf(imam().rakah('112:1-4'), '2:23')).toEqual({
      ...to(113, 1),
      jumpedTo: ayahId(112, 1),
    });
  });

  it('completes after 114:6, even when he opens al-Baqarah again', () => {
    const night = imam().rakah('113:1-5', '114:1-6').rakah('2:1-5');
    expect(moveOf(night, '113:1')).toEqual({
      next: 0,
      completed: true,
      jumpedTo: null,
    });
  });

  it("doesn't move while none is locked", () => {
    expect(moveOf(imam().rakah('2:23-25'))).toBeNull();
  });
});
