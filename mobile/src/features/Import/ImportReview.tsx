import { queryClient } from '@api/queryClient'
import { Block } from '@components/Block'
import { Button } from '@components/Button'
import { ButtonRow } from '@components/ButtonRow'
import { EmptyState } from '@components/EmptyState'
import { Notice } from '@components/Notice'
import { Screen } from '@components/Screen'
import { request } from '@modules/session/request'
import { Refusal } from '@pli/domain/api/errors'
import type { ImportChoices, ImportKind, Preview } from '@pli/domain/api/imports'
import type { ImportPlan } from '@pli/domain/assets/importing/planImport'
import { MINUTE } from '@pli/domain/time'
import { useQuery } from '@tanstack/react-query'
import { messageOf } from '@utils/messageOf'
import { useState, type ReactNode } from 'react'

import { ColumnChoices } from './ColumnChoices'
import { PreviewForm, type Answers } from './PreviewForm'
import type { ImportFile } from './useCases/pickImportFile'

type ImportReviewProps = {
  answers: Answers
  choices: ImportChoices
  file: ImportFile
  kind: ImportKind
  kindChoice: ReactNode
  onAnswer: (answers: Answers) => void
  onChoose: (choices: ImportChoices) => void
  onConfirm: (plan: ImportPlan, givenKv: number) => void
  onPick: () => void
}

/** Long enough to send the largest file over a weak signal. */
const PATIENCE = 5 * MINUTE

function requestPreview(bytes: Uint8Array, choices: ImportChoices): Promise<Preview> {
  const query = new URLSearchParams(Object.entries(choices).filter(([, value]) => value !== undefined))

  return request<Preview>(`/imports/preview?${query.toString()}`, { body: bytes, timeoutMs: PATIENCE })
}

/** Has the server read the file, again whenever a column is corrected. */
export function ImportReview({
  answers,
  choices,
  file,
  kind,
  kindChoice,
  onAnswer,
  onChoose,
  onConfirm,
  onPick
}: ImportReviewProps) {
  const { data, error, isFetching, refetch } = useQuery(
    {
      gcTime: 0,
      queryFn: () => requestPreview(file.bytes, { ...choices, kind }),
      queryKey: ['import', file.id, kind, choices],
      staleTime: Infinity,
      structuralSharing: false
    },
    queryClient
  )
  // The last reading stays while the next one loads or fails.
  const [preview, setPreview] = useState(data)
  if (data && data !== preview) setPreview(data)

  const pickAnother = <Button label="Change file" onPress={onPick} variant="secondary" />

  if (!preview) {
    const hasFailed = !!error && !isFetching
    const isFinal = error instanceof Refusal && error.status < 500
    const footer = isFinal ? (
      <Button isWide label="Change file" onPress={onPick} />
    ) : (
      <ButtonRow>
        {pickAnother}
        <Button isWide label="Try again" onPress={() => void refetch()} />
      </ButtonRow>
    )

    return (
      <Screen footer={hasFailed && footer} subtitle={file.name} title="Import">
        <Block>{kindChoice}</Block>
        {hasFailed ? (
          <EmptyState icon="warning" message={messageOf(error)} title="This file was not read" />
        ) : (
          <EmptyState isLoading title="Reading the file" />
        )}
      </Screen>
    )
  }

  const failure = error && !isFetching && (
    <Notice icon="warning" kind="danger" message={messageOf(error)}>
      <Button label="Try again" onPress={() => void refetch()} variant="secondary" />
    </Notice>
  )

  return (
    <PreviewForm
      answers={answers}
      banner={failure}
      fileName={file.name}
      isCurrent={!isFetching && !error}
      isReading={isFetching}
      kindChoice={kindChoice}
      onAnswer={onAnswer}
      onConfirm={onConfirm}
      otherAction={pickAnother}
      preview={preview}
    >
      <ColumnChoices choices={choices} onChange={onChoose} preview={preview} />
    </PreviewForm>
  )
}
