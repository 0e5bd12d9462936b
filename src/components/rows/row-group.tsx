import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ViewProps } from 'react-native';

import { styles } from './rows.styles';

/** Rows on one panel, with a line between them. */
export function RowGroup(props: ViewProps): ReactElement {
  return <View style={styles.group} {...props} />;
}
