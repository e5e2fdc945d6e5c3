// React Native's Modal.js and RCTModalHostViewComponentView.mm. UIKit presents one thing at a time, and an app that asks
// for more is left under a layer that takes every touch.

import { createElement, useEffectEvent, useLayoutEffect } from 'react'

import { sleep } from '../clock'
import { fault } from '../faults'
import { isIos, phone } from '../phone'
import { deliver } from '../process'

export function Modal({ visible = true, ...props }) {
  const dismissalMs = ['fade', 'slide'].includes(props.animationType) ? 350 : 16
  const onShow = useEffectEvent(() => props.onShow?.())
  const onDismiss = useEffectEvent(() => props.onDismiss?.())

  useLayoutEffect(() => {
    const owner = phone.process
    if (!visible || !owner) return undefined
    if (isIos && owner.modals > 0) {
      fault('iOS froze: a Modal was presented inside another, or while one was being dismissed.')
    }
    owner.modals += 1
    onShow()

    return () => {
      void sleep(dismissalMs).then(() => {
        owner.modals -= 1
        if (isIos) deliver(owner, () => onDismiss())
      })
    }
  }, [dismissalMs, visible])

  return visible ? createElement('Modal', { ...props, visible }) : null
}
