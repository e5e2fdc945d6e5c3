import { Block } from '@components/Block'
import { ChoiceRow } from '@components/ChoiceRow'
import { Notice } from '@components/Notice'
import { Section } from '@components/Section'
import { TextField } from '@components/TextField'
import { useZodForm } from '@hooks/useZodForm'
import { typedVoltageSchema } from '@modules/assets/typedVoltage'
import { byName, liveByName } from '@modules/members/byName'
import { useAllRecords } from '@modules/workspace/useRecords'
import { useWorkspace } from '@modules/workspace/useWorkspace'
import { nameKey } from '@pli/domain/api/imports'
import { lineSchema } from '@pli/domain/assets/commands/lines'
import type { Line } from '@pli/domain/assets/records'
import { can } from '@pli/domain/members/rights'

import { AssetForm } from './AssetForm'
import { ListPicker } from './ListPicker'

type LineFormProps = { line: Line | undefined }

const formSchema = lineSchema.extend({ voltageKv: typedVoltageSchema })

export function LineForm({ line }: LineFormProps) {
  const { issue } = useWorkspace()
  const lines = liveByName(useAllRecords('lines'))
  const substations = liveByName(useAllRecords('substations'))
  const inspectors = useAllRecords('members')
    .filter(member => member.removedAt === null && can(member.role, 'inspect'))
    .sort(byName)
  const form = useZodForm(formSchema, {
    endSubstationId: line?.endSubstationId ?? null,
    inspectorIds: line?.inspectorIds ?? [],
    name: line?.name ?? '',
    startSubstationId: line?.startSubstationId ?? null,
    voltageKv: String(line?.voltageKv ?? '')
  })
  const { endSubstationId, inspectorIds, startSubstationId } = form.values
  // While it is saved, a new line would find itself.
  const isTyping = !form.formState.isSubmitting && !form.formState.isSubmitSuccessful
  const namesake = lines.find(other => other.id !== line?.id && nameKey(other.name) === nameKey(form.values.name))
  const ends = [{ id: null, name: 'None' }, ...substations]

  function toggleInspector(id: string): void {
    form.set({
      inspectorIds: inspectorIds.includes(id) ? inspectorIds.filter(each => each !== id) : [...inspectorIds, id]
    })
  }

  return (
    <AssetForm
      asset={line}
      assetType="line"
      form={form}
      onCreate={values => issue('createLine', values)}
      onEdit={(lineId, values) =>
        issue('editLine', { changes: Object.fromEntries(form.changed.map(key => [key, values[key]])), lineId })
      }
    >
      <Block>
        <TextField {...form.field('name')} autoCapitalize="words" label="Name" />
        {namesake && isTyping && (
          <Notice
            icon="warning"
            kind="warning"
            message={`You already have a line called ${namesake.name}. Crews and imports could not tell the two apart.`}
          />
        )}
        <TextField {...form.field('voltageKv')} inputMode="decimal" label="Voltage (kV)" />
        <ListPicker
          label="Start substation"
          onChange={id => form.set({ startSubstationId: id })}
          options={ends}
          value={startSubstationId}
        />
        <ListPicker
          hint={
            substations.length === 0 ? 'Optional. Add substations on the Lines tab, and link them later.' : undefined
          }
          label="End substation"
          onChange={id => form.set({ endSubstationId: id })}
          options={ends}
          value={endSubstationId}
        />
      </Block>
      <Section
        empty={inspectors.length === 0 && 'Once inspectors have joined, choose here who patrols this line.'}
        title="Inspectors"
      >
        {inspectors.map(({ id, name }) => (
          <ChoiceRow isChecked={inspectorIds.includes(id)} key={id} onPress={() => toggleInspector(id)} title={name} />
        ))}
      </Section>
    </AssetForm>
  )
}
