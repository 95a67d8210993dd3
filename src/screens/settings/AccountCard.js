import KeyRound from 'lucide-react-native/icons/key-round';
import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';

import { Avatar } from '../../components/Avatar';
import { RecordRow } from '../../components/RecordRow';
import { RowCard } from '../../components/RowCard';
import { Tile } from '../../components/Tile';
import { IDLE_TIMEOUT_MINUTES } from '../../constants/session';
import { useSession } from '../../context/SessionContext';
import { PasswordSheet } from './PasswordSheet';
import { ProfileSheet } from './ProfileSheet';

export function AccountCard() {
  const { admin } = useSession();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <RowCard>
        <RecordRow
          aria-label={`Edit profile: ${admin.name}, ${admin.email}`}
          leading={<Avatar name={admin.name} isRound />}
          title={admin.name}
          subtitle={admin.email}
          hasChevron
          onPress={() => setOpenSheet('profile')}
        />
        <RecordRow
          leading={<Tile icon={KeyRound} />}
          title="Change password"
          hasChevron
          onPress={() => setOpenSheet('password')}
        />
        <RecordRow
          leading={<Tile icon={Timer} />}
          title="Session timeout"
          subtitle={`You are signed out after ${IDLE_TIMEOUT_MINUTES} minutes without activity.`}
          lineCount={4}
        />
      </RowCard>
      {openSheet === 'profile' && <ProfileSheet onClose={closeSheet} />}
      {openSheet === 'password' && <PasswordSheet onClose={closeSheet} />}
    </>
  );
}
