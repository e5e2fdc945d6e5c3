// Gives a Yoga node a React Native style, as YogaStylableProps.cpp does.

const EDGES = {
  '': 'ALL',
  Bottom: 'BOTTOM',
  End: 'END',
  Horizontal: 'HORIZONTAL',
  Left: 'LEFT',
  Right: 'RIGHT',
  Start: 'START',
  Top: 'TOP',
  Vertical: 'VERTICAL'
}
const GUTTERS = { columnGap: 'COLUMN', gap: 'ALL', rowGap: 'ROW' }
/** By style: Yoga's setter, and the prefix of its constants. */
const KEYWORDS = {
  alignContent: ['setAlignContent', 'ALIGN'],
  alignItems: ['setAlignItems', 'ALIGN'],
  alignSelf: ['setAlignSelf', 'ALIGN'],
  display: ['setDisplay', 'DISPLAY'],
  flexDirection: ['setFlexDirection', 'FLEX_DIRECTION'],
  flexWrap: ['setFlexWrap', 'WRAP'],
  justifyContent: ['setJustifyContent', 'JUSTIFY'],
  overflow: ['setOverflow', 'OVERFLOW'],
  position: ['setPositionType', 'POSITION_TYPE']
}
const AMOUNTS = /^(aspectRatio|flex(Basis|Grow|Shrink)?|height|width|(max|min)(Height|Width))$/

export function applyStyle(Yoga, node, style) {
  for (const [name, value] of Object.entries(style)) {
    if (value === undefined || value === null) continue
    const [, spacing, side] = /^(margin|padding)(.*)$/.exec(name) ?? []
    const border = /^border(.*)Width$/.exec(name)?.[1]
    const edge = key => Yoga[`EDGE_${EDGES[key]}`]
    const capitalised = name[0].toUpperCase() + name.slice(1)

    if (AMOUNTS.test(name)) node[`set${capitalised}`](value)
    else if (spacing) node[spacing === 'margin' ? 'setMargin' : 'setPadding'](edge(side), value)
    else if (border !== undefined) node.setBorder(edge(border), value)
    else if (name === 'inset') node.setPosition(edge(''), value)
    else if (capitalised in EDGES) node.setPosition(edge(capitalised), value)
    else if (name in GUTTERS) node.setGap(Yoga[`GUTTER_${GUTTERS[name]}`], value)
    else if (name in KEYWORDS) {
      const [setter, prefix] = KEYWORDS[name]
      node[setter](Yoga[`${prefix}_${value.replace('nowrap', 'no-wrap').replaceAll('-', '_').toUpperCase()}`])
    }
  }
}
