import { Modal, type ModalProps } from 'react-native'

const ORIENTATIONS: ModalProps['supportedOrientations'] = ['portrait', 'landscape']

/** A modal that reaches under the system bars and turns with the app. An iPhone would otherwise force it upright. */
export function ModalLayer(props: ModalProps) {
  return <Modal navigationBarTranslucent statusBarTranslucent supportedOrientations={ORIENTATIONS} {...props} />
}
