import type { SceneRow } from './scene';

export interface VertexBuffers {
  positions: Float32Array<ArrayBuffer>;
  normals: Float32Array<ArrayBuffer>;
  uvs: Float32Array<ArrayBuffer>;
  indices: Uint32Array<ArrayBuffer>;
}

/** Writes `source` at `offset`, adding `shift` to each of its vectors. */
function writeShifted(
  target: Float32Array | Uint32Array,
  offset: number,
  source: number[],
  shift: number[],
): void {
  for (let index = 0; index < source.length; index++) {
    target[offset + index] = (source[index] as number) + (shift[index % shift.length] as number);
  }
}

/** Expands every copy of every row, in order, into one set of buffers. */
export function mergeRows(rows: SceneRow[]): VertexBuffers {
  const vertexCount = rows.reduce((sum, row) => sum + (row.positions.length / 3) * row.count, 0);
  const indexCount = rows.reduce((sum, row) => sum + row.indices.length * row.count, 0);
  const buffers = {
    positions: new Float32Array(vertexCount * 3),
    normals: new Float32Array(vertexCount * 3),
    uvs: new Float32Array(vertexCount * 2),
    indices: new Uint32Array(indexCount),
  };

  let vertexOffset = 0;
  let indexOffset = 0;
  for (const row of rows) {
    for (let pieceIndex = 0; pieceIndex < row.count; pieceIndex++) {
      const shift = row.step.map((value) => value * pieceIndex);
      const uvShift = row.uvStep.map((value) => value * pieceIndex);
      writeShifted(buffers.positions, vertexOffset * 3, row.positions, shift);
      writeShifted(buffers.uvs, vertexOffset * 2, row.uvs, uvShift);
      writeShifted(buffers.indices, indexOffset, row.indices, [vertexOffset]);
      buffers.normals.set(row.normals, vertexOffset * 3);
      vertexOffset += row.positions.length / 3;
      indexOffset += row.indices.length;
    }
  }
  return buffers;
}
