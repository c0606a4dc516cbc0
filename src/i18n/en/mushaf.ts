export default {
  surah: 'Surah {{name}}',
  ayah: 'Ayah {{number}}',
  hiddenWords_one: '{{count}} hidden word',
  hiddenWords_other: '{{count}} hidden words',
  marks: {red: 'mistake', amber: 'hinted', grey: 'unclear'},
  nextPage: 'Next page',
  previousPage: 'Previous page',
  meanings: {title: 'Meanings', credit: 'Saheeh International'},
  index: {
    title: 'Index',
    open: 'Open the index',
    search: 'Surah, page or juz',
    list: 'List',
    surahs: 'Surahs',
    juzs: 'Juz',
    shortPage: 'p.\u00a0{{page}}',
    meccan: 'Meccan',
    medinan: 'Medinan',
    noMatchHelp:
      'Try a surah’s name, a page from 1 to 604, a juz from 1 to 30, or an ayah such as 2:255.',
  },
};
