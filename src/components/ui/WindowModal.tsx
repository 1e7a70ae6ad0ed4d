import { Modal, type ModalProps } from 'react-native';

/** A modal that reaches under the system bars and turns with the phone. */
export function WindowModal(props: ModalProps) {
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      {...props}
    />
  );
}
