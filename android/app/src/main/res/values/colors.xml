<resources>
    <color name="background">#000000</color>
    <color name="accent_text">#FF5B57</color>
    <color name="icon_background">#15161B</color>
</resources>
