import {breath, waysAlone} from './said';

describe('joining', () => {
  test.each([
    ['the article and the name Allah', '1:1:1', 'بiسمi للAهi ررaحمAنi ررaحIم'],
    ['a long vowel before wasl', '1:7:8', 'وaلa ضضAللIن'],
    ['a clear tanween', '112:4:4', 'كuفuوaن ءaحaد'],
    ['a hidden noon', '113:2:1', 'مiN شaرر'],
    ['a noon merged into meem and ra', '2:5:3', 'هuدa ممi ررaببiهiم'],
    ['a noon merged into ya', '2:8:3', 'مaي يaقUل'],
    ['a noon turned to meem', '2:27:5', 'مiم بaعد'],
    ['a tanween turned to meem', '2:18:1', 'صuممuم بuكم'],
    ['a tanween before wasl', '9:30:3', 'عuزaيرuنi بنu للAه'],
    ['the same across an ayah', '112:1:4', 'ءaحaدuنi للAهu صصaمaد'],
    ['a merged dal', '2:256:5', 'قa تتaبaييaن'],
    ['a merged ba', '11:42:14', 'ءiركa ممaعaنA'],
    ['a waw merged past a silent alif', '2:61:57', 'عaصa ووaكAنU'],
    ['the pronoun drawn out', '110:3:5', 'ءiننaهU كAن'],
    ['the alif of أنا', '109:4:2', 'ءaنa عAبiد'],
    ['al-Anfal into at-Tawba', '8:75:22', 'عaلIمuم بaرAءaه'],
    ['the sakt of 18:1', '18:1:11', 'عiوaجA قaييiمA'],
    ['the sakt of 36:52', '36:52:6', 'مaرقaدiنA هAذA'],
    ['the sakt of 75:27', '75:27:2', 'مaن رAق'],
    ['the sakt of 83:14', '83:14:2', 'بaل رAن'],
    ['the optional sakt of 69:28', '69:28:4', 'مAلiيaه هaلaك'],
    ['3:1 into 3:2', '3:1:1', 'ءaلiفلAممIمa للAه'],
    ['the hidden noon of 27:1', '27:1:1', 'طAسIN تiلك'],
    ['the clear noon of 36:1', '36:1:1', 'يAسIن وaلقuرءAن'],
    ['the clear noon of 68:1', '68:1:1', 'نUن وaلقaلaم'],
  ])('%s', (_, key, said) => {
    expect(breath(key, said.split(' ').length)).toBe(said);
  });
});

describe('a word by itself', () => {
  test.each([
    ['wasl with damma', '16:125:1', 'ءuدع'],
    ['wasl with damma under a shadda', '2:166:4', 'ءuتتuبiعU'],
    ['wasl with kasra', '1:6:1', 'ءiهدiنA'],
    ['wasl before a shadda with fatha', '59:18:4', 'ءiتتaقU'],
    ['wasl before a borrowed damma', '38:6:5', 'ءiمشU'],
    ['wasl of a noun', '9:30:4', 'ءiبن'],
    ["wasl before a verb's own lam", '3:155:6', 'ءiلتaقA'],
    ['wasl before a hamza, with kasra', '10:15:11', 'ءIت'],
    ['wasl before a hamza, with damma', '2:283:16', 'ءUتuمiن'],
    ['an unwritten wasl', '26:176:3', 'ءaلءaيكaه'],
    ["a command's lam", '22:15:16', 'لiيaقطaع'],
    ['ta marbuta', '2:3:5', 'ءaصصaلAه'],
    ['an open ta', '19:2:2', 'رaحمaت'],
    ['a tanween on a hamza', '2:22:11', 'مAءA'],
    ['the pronoun', '112:4:3', 'لaه'],
    ['هو', '112:1:2', 'هU'],
    ['a small ya of the root', '2:258:18', 'يuحيI'],
    ['a small noon', '21:88:7', 'نuNجI'],
    ['an unwritten waw', '17:7:12', 'لiيaسUءU'],
    ['a dagger alif that seats a hamza', '2:72:4', 'فaددAرaءتuم'],
    ['a ta that keeps its weight', '5:28:2', 'بaسaطت'],
    ['a qaf merged into kaf', '77:20:2', 'نaخلuككuم'],
    ['اللهم', '3:26:2', 'ءaللAهuمم'],
    ['اللهب', '77:31:6', 'ءaللaهaب'],
    ['أنا', '109:4:2', 'ءaنA'],
    ['لكنا', '18:38:1', 'لAكiننA'],
    ['الظنونا', '33:10:16', 'ءaظظuنUنA'],
    ['الرسولا', '33:66:11', 'ءaررaسUلA'],
    ['السبيلا', '33:67:8', 'ءaسسaبIلA'],
    ['the first قواريرا', '76:15:8', 'قaوAرIرA'],
    ['the second قواريرا', '76:16:1', 'قaوAرIر'],
    ['كهيعص', '19:1:1', 'كAفهAيAعaيNصAد'],
    ['طسم', '26:1:1', 'طAسIممIم'],
    ['عسق', '42:2:1', 'عaيNسINقAف'],
  ])('%s', (_, key, said) => {
    expect(waysAlone(key)).toEqual([said]);
  });
});

test.each([
  ['2:245:14', 'وaيaبسuط', 'وaيaبصuط'],
  ['7:69:22', 'بaسطaه', 'بaصطaه'],
  ['52:37:7', 'ءaلمuصaيطiرUن', 'ءaلمuسaيطiرUن'],
  ['11:41:6', 'مaجرIهA', 'مaجرAهA'],
  ['12:11:6', 'تaءمaننA', 'تaءمaنuنA'],
  ['41:44:9', 'ءaءaعجaمiيي', 'ءAعجaمiيي'],
  ['30:54:5', 'ضaعف', 'ضuعف'],
  ['30:54:17', 'ضaعفA', 'ضuعفA'],
  ['10:91:1', 'ءAلءAن', 'ءaءaلءAن'],
  ['27:36:8', 'ءAتAنI', 'ءAتAن'],
  ['76:4:4', 'سaلAسiل', 'سaلAسiلA'],
  ['2:73:5', 'يuحيI', 'يuحي'],
  ['49:11:30', 'ءaلiسم', 'لiسم'],
])('%s has two right ways', (key, ...ways) => {
  expect(waysAlone(key)).toEqual(ways);
});
