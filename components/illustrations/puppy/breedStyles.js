export const FEATURE_COLOR = '#2A2530';

const PLUME_TAIL = {
  path: 'M164 206C196 208 216 180 206 146Q203 139 197 144C186 154 188 176 162 184Z',
  tipPath:
    'M206 146Q210 160 208 172L202 165L198 171L194 163L187 165Q190 151 197 144Q203 139 206 146Z',
};

const BLAZE_PATH =
  'M116 37Q120 35.5 124 37C125 58 127 78 134 93C141 104 160 106 168 122C158 135 141 141 120 141C99 141 82 135 72 122C80 106 99 104 106 93C113 78 115 58 116 37Z';

/** The palette, ears, marking and tail of each breed, in the rig's 240 × 240 coordinates. */
export const BREED_STYLES = {
  golden: {
    coatColor: '#EDBB78',
    haunchColor: '#DCA05A',
    markingColor: '#FBE8C8',
    bandanaColor: '#3E7E76',
    markingPath:
      'M120 88C134 88 151 102 151 119C151 134 137 141 120 141C103 141 89 134 89 119C89 102 106 88 120 88Z',
    forehead: {
      path: 'M108 39Q110 28 118 27Q116 32 119 35Q124 27 133 29Q128 33 130 39Z',
      color: '#EDBB78',
    },
    tail: { ...PLUME_TAIL, color: '#DCA05A' },
    ear: {
      path: 'M92 42C72 34 52 48 43 72C36 91 36 112 49 117C62 122 70 108 73 93C76 77 80 60 93 48Q95 44 92 42Z',
      color: '#CF8D48',
    },
  },
  corgi: {
    coatColor: '#E79A55',
    haunchColor: '#D2803C',
    markingColor: '#FFF7EC',
    bandanaColor: '#35507A',
    markingPath: BLAZE_PATH,
    tail: {
      path: 'M168 202C188 204 204 190 200 168Q199 164 194 165C180 168 168 178 164 190Z',
      tipPath:
        'M200 168Q202 178 198 187L194 181L189 183L187 176L180 171Q187 167 194 165Q199 164 200 168Z',
      color: '#E79A55',
    },
    ear: {
      isUpright: true,
      path: 'M68 80C52 62 44 32 51 14Q55 6 64 9C84 16 100 30 107 44Z',
      color: '#E08E47',
      innerPath: 'M71 66C61 53 57 35 60 24Q62 20 66 22C77 27 87 36 93 45Z',
      innerColor: '#F7C9B6',
    },
  },
  beagle: {
    coatColor: '#D39A62',
    haunchColor: '#4A403F',
    markingColor: '#FFF7EC',
    bandanaColor: '#C4614B',
    markingPath: BLAZE_PATH,
    tail: {
      path: 'M166 204C192 202 206 178 202 148Q199 142 195 148C192 170 184 184 164 188Z',
      tipPath: 'M202 148Q203.5 160 201.5 170L191 165Q194 157 195 148Q199 142 202 148Z',
      color: '#4A403F',
    },
    ear: {
      path: 'M90 42C68 35 50 52 42 80C35 105 34 134 51 138C67 141 73 122 74 102C75 80 79 60 91 48Q93 44 90 42Z',
      color: '#8C5636',
    },
  },
  husky: {
    coatColor: '#7C8A9E',
    haunchColor: '#637186',
    markingColor: '#FAFAFB',
    bandanaColor: '#D9AC55',
    markingPath:
      'M120 88C116 70 107 61 96 63C82 66 80 84 76 95Q72 104 62 104C65 127 88 141 120 141C152 141 175 127 178 104Q168 104 164 95C160 84 158 66 144 63C133 61 124 70 120 88Z',
    forehead: { path: 'M120 44Q124 56 120 68Q116 56 120 44Z', color: '#E7E9ED' },
    tail: { ...PLUME_TAIL, color: '#637186' },
    ear: {
      isUpright: true,
      path: 'M67 78C60 58 60 32 67 15Q70 9 76 13C91 22 103 33 108 44Z',
      color: '#6A788D',
      innerPath: 'M73 62C70 50 70 37 73 28Q75 25 78 27C85 32 91 38 95 45Z',
      innerColor: '#F3D3CD',
    },
  },
};
