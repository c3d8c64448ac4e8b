import { useRoster } from '../hooks/useTeam';
import Fold from '../ui/Fold';
import SelectInput from '../ui/SelectInput';
import TextField from '../ui/TextField';
import Words from '../ui/Words';
import { labelWords } from '../utils/taskWords';

export default function DetailsInput({ form: { values, errors, change, field } }) {
  const roster = useRoster();
  const { categories, locations } = roster;
  const summary = [labelWords(values, roster), values.notes.trim() && 'Has notes']
    .filter(Boolean)
    .join(' · ');
  return (
    <Fold title="Category, location and notes" summary={summary} mustShow={Boolean(errors.notes)}>
      {categories.length > 0 && (
        <SelectInput
          label="Category"
          options={categories}
          value={values.categoryId}
          onChange={(categoryId) => change({ categoryId })}
        />
      )}
      {locations.length > 0 && (
        <SelectInput
          label="Location"
          options={locations}
          value={values.locationId}
          onChange={(locationId) => change({ locationId })}
        />
      )}
      {(categories.length === 0 || locations.length === 0) && (
        <Words kind="caption">Add your own categories and locations on the Team tab.</Words>
      )}
      <TextField label="Notes" multiline {...field('notes')} onSubmitEditing={undefined} />
    </Fold>
  );
}
