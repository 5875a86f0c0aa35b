import { describeRoom } from './describeRoom';
import { joinRoom } from './joinRoom';
import { leaveRoom, renewSeat } from './keepSeat';
import { lockRoom, removeFromRoom } from './moderate';
import { createRoom, deleteRoom, updateRoom } from './ownRooms';
import { sendSignal } from './sendSignal';
import { sweepSeats } from './sweepSeats';

export const handlers = {
  createRoom,
  updateRoom,
  deleteRoom,
  describeRoom,
  joinRoom,
  renewSeat,
  leaveRoom,
  sendSignal,
  removeFromRoom,
  lockRoom,
};

export const sweeps = [sweepSeats];
