import { requestSchemas } from '@shared-team-task/core';
import { StyleSheet, View } from 'react-native';
import OneFieldModal from '../components/OneFieldModal';
import { useRoster, useTeamRequests } from '../hooks/useTeam';
import IconButton from '../ui/IconButton';
import { Icons } from '../ui/icons';
import Row from '../ui/Row';
import SelectInput from '../ui/SelectInput';
import { openSheet } from '../ui/sheets';
import { LABEL_KINDS } from '../utils/labelKinds';
import { capitalized } from '../utils/taskWords';

/** Picks the task's category or location, or adds one to the team without leaving the editor. */
export default function LabelInput({ kind, form: { values, change } }) {
  const { singular, field, example } = LABEL_KINDS[kind];
  const { addLabel } = useTeamRequests();
  const choose = (id) => change({ [field]: id });

  const handleNew = () =>
    openSheet(OneFieldModal, {
      title: `New ${singular}`,
      name: 'name',
      label: 'Name',
      placeholder: `Such as ${example}`,
      schema: requestSchemas.label,
      button: { label: 'Add' },
      onSubmit: async (name) => choose((await addLabel(kind, name))[singular].id),
    });

  return (
    <Row style={styles.row}>
      <View style={styles.select}>
        <SelectInput
          label={capitalized(singular)}
          options={useRoster()[kind]}
          value={values[field]}
          onChange={choose}
        />
      </View>
      <IconButton icon={Icons.Plus} label={`New ${singular}`} onPress={handleNew} />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-end' }, select: { flex: 1 } });
