import { requestSchemas } from '@shared-team-task/core';
import OneFieldForm from '../components/OneFieldForm';
import RenameModal from '../components/RenameModal';
import { useRequest } from '../hooks/useRequest';
import { useRoster, useTeamRequests } from '../hooks/useTeam';
import Card from '../ui/Card';
import IconButton from '../ui/IconButton';
import { Icons } from '../ui/icons';
import ListRow from '../ui/ListRow';
import Page from '../ui/Page';
import { confirmDanger } from '../ui/questions';
import { openSheet } from '../ui/sheets';
import { colors } from '../ui/theme';

const KINDS = {
  categories: { singular: 'category', example: 'Cleaning, Stock or Opening' },
  locations: { singular: 'location', example: 'Kitchen, Bar or Cellar' },
};
const NAME_FIELD = { name: 'name', schema: requestSchemas.label };

export default function LabelsScreen({ route }) {
  const { kind } = route.params;
  const { singular, example } = KINDS[kind];
  const labels = useRoster()[kind];
  const { addLabel, renameLabel, deleteLabel } = useTeamRequests();
  const { run } = useRequest();

  const handleRename = ({ id, name }) =>
    openSheet(RenameModal, {
      ...NAME_FIELD,
      title: `Rename ${singular}`,
      label: 'Name',
      initialValue: name,
      onSubmit: (text) => renameLabel(kind, id, text),
    });

  async function handleDelete({ id, name }) {
    const text = `Its tasks stay, with no ${singular}.`;
    if (await confirmDanger({ title: `Delete “${name}”?`, text, yes: `Delete ${singular}` }))
      run(id, () => deleteLabel(kind, id));
  }

  return (
    <Page>
      <OneFieldForm
        {...NAME_FIELD}
        label={`New ${singular}`}
        placeholder={`Such as ${example}`}
        button={{ label: 'Add', isLarge: false }}
        onSubmit={(name) => addLabel(kind, name)}
      />
      {labels.length > 0 && (
        <Card isList>
          {labels.map((label) => (
            <ListRow
              key={label.id}
              title={label.name}
              after={
                <>
                  <IconButton
                    icon={Icons.Pencil}
                    label={`Rename ${label.name}`}
                    onPress={() => handleRename(label)}
                  />
                  <IconButton
                    icon={Icons.Trash}
                    label={`Delete ${label.name}`}
                    color={colors.danger}
                    onPress={() => handleDelete(label)}
                  />
                </>
              }
            />
          ))}
        </Card>
      )}
    </Page>
  );
}
