import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Pdf from 'react-native-pdf';
import type {PdfViewProps} from './types';

export function PdfView({uri, onError}: PdfViewProps): ReactElement {
  // trustAllCerts defaults to true.
  return (
    <Pdf
      source={{uri}}
      trustAllCerts={false}
      onError={onError}
      style={styles.pdf}
    />
  );
}

const styles = StyleSheet.create({
  pdf: {flex: 1, backgroundColor: 'transparent'},
});
