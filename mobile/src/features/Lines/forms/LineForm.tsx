import { Block } from '@components/Block'
import { Button } from '@components/Button'
import { ChoiceRow } from '@components/ChoiceRow'
import { Screen } from '@components/Screen'
import { Section } from '@components/Section'
import { TextField } from '@components/TextField'
import { useAction } from '@hooks/useAction'
import { useForm } from '@hooks/useForm'
import { useAllRecords } from '@hooks/useRecords'
import { useUnsavedGuard } from '@hooks/useUnsavedGuard'
import { useWorkspace } from '@hooks/useWorkspace'
import { lineSchema } from '@pli/domain/commands/createLine'
import type { Line } from '@pli/domain/records'
import { can } from '@pli/domain/rights'
import { goBack } from '@utils/goBack'
import { typedVoltageSchema } from '@utils/typedVoltage'
import { router } from 'expo-router'

import { liveByName } from '../useCases/findByName'
import { DeleteButton } from './DeleteButton'
import { ListPicker } from './ListPicker'

type LineFormProps = { line: Line | undefined }

const formSchema = lineSchema.extend({ voltageKv: typedVoltageSchema })

export function LineForm({ line }: LineFormProps) {
  const { issue } = useWorkspace()
  const substations = liveByName(useAllRecords('substations'))
  const inspectors = useAllRecords('members')
    .filter(member => member.removedAt === null && can(member.role, 'inspect'))
    .sort((a, b) => a.name.localeCompare(b.name))
  const form = useForm(formSchema, {
    endSubstationId: line?.endSubstationId ?? null,
    inspectorIds: line?.inspectorIds ?? [],
    name: line?.name ?? '',
    startSubstationId: line?.startSubstationId ?? null,
    voltageKv: String(line?.voltageKv ?? '')
  })
  const allowLeaving = useUnsavedGuard(form.isDirty)
  const { endSubstationId, inspectorIds, startSubstationId } = form.values
  const ends = [{ id: null, name: 'None' }, ...substations]

  const save = useAction(async () => {
    const values = form.validate()
    if (!values) return
    const changes = Object.fromEntries(form.changed.map(key => [key, values[key]]))
    if (line && form.isDirty) await issue('editLine', { changes, lineId: line.id })
    const lineId = line?.id ?? (await issue('createLine', values))
    allowLeaving()
    if (line) goBack(`/line/${lineId}`)
    else router.replace(`/line/${lineId}`)
  })

  function toggleInspector(id: string): void {
    form.set({
      inspectorIds: inspectorIds.includes(id) ? inspectorIds.filter(each => each !== id) : [...inspectorIds, id]
    })
  }

  function leaveDeleted(): void {
    allowLeaving()
    router.dismissTo('/lines')
  }

  return (
    <Screen
      footer={<Button isBusy={save.isBusy} isWide label="Save line" onPress={save.run} />}
      title={line ? 'Edit line' : 'New line'}
    >
      <Block>
        <TextField {...form.field('name')} autoCapitalize="words" label="Name" />
        <TextField {...form.field('voltageKv')} inputMode="decimal" label="Voltage (kV)" />
        <ListPicker
          label="Start substation"
          onChange={id => form.set({ startSubstationId: id })}
          options={ends}
          value={startSubstationId}
        />
        <ListPicker
          hint={
            substations.length === 0 ? 'Add substations under Lines, Substations. You can link them later.' : undefined
          }
          label="End substation"
          onChange={id => form.set({ endSubstationId: id })}
          options={ends}
          value={endSubstationId}
        />
      </Block>
      <Section
        empty={inspectors.length === 0 && 'Inspectors who join can be named here, to list this under their lines.'}
        title="Inspectors"
      >
        {inspectors.map(({ id, name }) => (
          <ChoiceRow isChecked={inspectorIds.includes(id)} key={id} onPress={() => toggleInspector(id)} title={name} />
        ))}
      </Section>
      {line && <DeleteButton assetId={line.id} assetType="line" name={line.name} onDeleted={leaveDeleted} />}
    </Screen>
  )
}
