import { screen } from '@testing-library/react-native'

/** The features that the map on screen was given for a source. */
export function featuresOf(id) {
  const source = screen.UNSAFE_getAllByType('GeoJSONSource').findLast(each => each.props.id === id)

  return source ? JSON.parse(source.props.data).features : []
}

/** A pin that changed since the map opened is drawn from a source of its own. */
export function ratingOfPin(id) {
  const pins = ['changed-pins', 'changed-poles', 'pins', 'poles'].flatMap(featuresOf)

  return pins.find(pin => pin.properties.id === id)?.properties.rating
}
