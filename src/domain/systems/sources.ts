export interface Source {
  readonly author: string;
  readonly title: string;
  readonly url: string;
}

/** Bibliographic data, shown untranslated. */
export const SOURCES = {
  alciatoreThirtyDegreeRule: {
    author: 'David Alciatore',
    title: 'Make Peace, Not War (Billiards Digest)',
    url: 'http://billiardsdigest.com/new_current_issue/may_12/instruct_2.php',
  },
  pooltoolThirtyDegreeRule: {
    author: 'Evan Kiefl',
    title: 'The 30 Degree Rule (pooltool)',
    url: 'https://github.com/ekiefl/pooltool',
  },
  alciatoreCorner5: {
    author: 'David Alciatore',
    title: 'TP 7.2, Corner-5 three-rail diamond system formulas',
    url: 'https://dokumen.tips/documents/billiardpdf.html',
  },
  perreaultDiamondSystem: {
    author: 'Eric Perreault',
    title: 'The Diamond System',
    url: 'http://www3.sympatico.ca/eric.perreault/diamond_system_en.html',
  },
  choeSystems: {
    author: 'DaeseopChoe',
    title: '3cushion-ai',
    url: 'https://github.com/DaeseopChoe/3cushion-ai',
  },
  caromBooksPlus: {
    author: 'Carom Books',
    title: 'Systems in Three-Cushion: The Plus System, Zone 1',
    url: 'https://www.en.carombooks.com/content/online-books/systems-in-three-cushion-online-demo/the-plus-system/zone-1.html',
  },
  varnerPlus: {
    author: 'Nick Varner',
    title: 'Diamond Dandies (Billiards Digest, February 2009)',
    url: 'https://paperzz.com/doc/8513551/the-plus-2-system---billiards-digest-vault',
  },
  inprodHalfSystem: {
    author: 'INPROD',
    title: '당구 3쿠션 하프시스템',
    url: 'https://inprod.co.kr/?p=49',
  },
  setvivaTicky: {
    author: 'Setviva',
    title: 'The Ticky Shot in Three-Cushion',
    url: 'https://3ball.app/blog/ticky-shot-guide',
  },
  billiardsVaultUmbrella: {
    author: 'Billiards Vault',
    title: 'Definition of umbrella shot',
    url: 'http://billiardsvault.com/definition-of-umbrella-shot',
  },
} as const satisfies Record<string, Source>;
