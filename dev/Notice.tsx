import type {ReactElement} from 'react';
import {system} from './services/system';

const NOTICES = {
  otherTab: {
    en: 'Kanbai is open in another tab, so this one can’t open the database. Close the other tab to carry on here.',
    ja: 'Kanbaiを別のタブで使用中のため、データベースを開けません。そのタブを閉じると、ここで続けられます。',
  },
  seeding: {
    en: 'Setting up the demo booth…',
    ja: 'デモのスペースを設営中…',
  },
  failed: {
    en: 'Kanbai couldn’t start.',
    ja: 'Kanbaiを起動できませんでした。',
  },
};

interface NoticeProps {
  about: keyof typeof NOTICES;
  detail?: string;
}

/** What the page says while the app itself is not on screen. */
export function Notice({about, detail}: NoticeProps): ReactElement {
  return (
    <p className="notice" role={about === 'seeding' ? 'status' : 'alert'}>
      {NOTICES[about][system.preferredLocale()]} {detail}
    </p>
  );
}
