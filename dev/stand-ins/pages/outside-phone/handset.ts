/** The page's microphone and earpiece, connected to one call. */
export interface Handset {
  callId: string;
  earpiece: MediaStream;
  putDown(): void;
}

export type Negotiate = (offer: string) => Promise<{ callId: string; answer: string }>;

export async function liftHandset(negotiate: Negotiate): Promise<Handset> {
  const microphone = await navigator.mediaDevices.getUserMedia({ audio: true }).catch(() => {
    throw new Error('The outside phone needs a microphone. Allow one, then try again.');
  });

  const connection = new RTCPeerConnection();
  microphone.getTracks().forEach((track) => connection.addTrack(track, microphone));

  function putDown() {
    connection.close();
    microphone.getTracks().forEach((track) => track.stop());
  }

  try {
    // The phone network needs no ICE candidates from us, so there are none to wait for.
    const offer = await connection.createOffer();
    await connection.setLocalDescription(offer);

    const { callId, answer } = await negotiate(offer.sdp ?? '');
    await connection.setRemoteDescription({ type: 'answer', sdp: answer });

    const earpiece = new MediaStream(connection.getReceivers().map(({ track }) => track));

    return { callId, earpiece, putDown };
  } catch (error) {
    putDown();
    throw error;
  }
}
