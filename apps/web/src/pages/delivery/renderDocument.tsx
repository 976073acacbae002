import type {DocumentContent} from '@counterfoil/domain/receipt';
import type {ReactElement} from 'react';
import type {PaperName} from '../../printing';
import {PageDocument} from './PageDocument';
import {RollDocument} from './RollDocument';

export function renderDocument(
  content: DocumentContent,
  paper: PaperName,
): ReactElement {
  const Layout = paper === 'a4' ? PageDocument : RollDocument;
  return <Layout content={content} />;
}
