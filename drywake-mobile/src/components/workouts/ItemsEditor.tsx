import type { BlockDraft, ItemDraft } from 'drywake-core';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/FieldError';
import { FormField } from '../ui/FormField';
import { OrderButtons } from '../ui/OrderButtons';
import { newStep, StepEditor } from './StepEditor';

/** By depth. A block may hold blocks, and those only steps. */
const BLOCK_LOOKS = ['bg-tint', 'bg-page'];

function newBlock(): BlockDraft {
  return {
    type: 'block',
    repeats: '4',
    steps: [newStep('work', 'distance'), newStep('rest', 'time')],
  };
}

interface Props {
  path: string;
  depth: number;
  problems: Map<string, string>;
}

export function ItemsEditor({ path, depth, problems }: Props): ReactNode {
  const { fields, append, swap, remove } = useFieldArray({ name: path });
  const add = (item: ItemDraft): void => append(item, { shouldFocus: false });
  return (
    <View className="gap-2">
      {(fields as (ItemDraft & { id: string })[]).map(({ id, type }, index) => {
        const at = `${path}.${index}`;
        const order = (
          <OrderButtons
            name={`${type} ${index + 1}`}
            index={index}
            count={fields.length}
            onSwap={swap}
            onRemove={remove}
          />
        );
        if (type === 'step')
          return <StepEditor key={id} path={at} problems={problems} order={order} />;
        return (
          <View key={id} testID={at} className={`gap-2 rounded-xl p-2 ${BLOCK_LOOKS[depth]}`}>
            <View className="flex-row items-start">
              <FormField
                name={`${at}.repeats`}
                label="Repeats"
                inputMode="numeric"
                className="flex-1"
              />
              <View className="pt-6">{order}</View>
            </View>
            <Problem message={problems.get(`${at}.repeats`)} />
            <ItemsEditor path={`${at}.steps`} depth={depth + 1} problems={problems} />
          </View>
        );
      })}
      <Problem message={problems.get(path)} />
      <View className="flex-row gap-2">
        <Button
          label="Add step"
          icon={Plus}
          variant="outline"
          className="flex-1"
          onPress={() => add(newStep('work', 'distance'))}
        />
        {depth < BLOCK_LOOKS.length && (
          <Button
            label="Add block"
            icon={Repeat}
            variant="outline"
            className="flex-1"
            onPress={() => add(newBlock())}
          />
        )}
      </View>
    </View>
  );
}

/** On a ground of its own, as red is too faint on a block's tint. */
function Problem({ message }: { message: string | undefined }): ReactNode {
  return message ? (
    <View className="rounded-md bg-card p-2">
      <FieldError message={message} />
    </View>
  ) : null;
}
